/** The part of sherpa-onnx-node in use; the package ships no declarations. */
declare module 'sherpa-onnx-node' {
  interface Stream {
    acceptWaveform(waveform: {
      samples: Float32Array
      sampleRate: number
    }): void
  }

  export interface Vad {
    acceptWaveform(samples: Float32Array): void
    isDetected(): boolean
    isEmpty(): boolean
    front(): { start: number; samples: Float32Array }
    pop(): void
    reset(): void
  }

  export interface OfflineRecognizer {
    createStream(): Stream
    decodeAsync(stream: Stream): Promise<{ text: string }>
  }

  export interface SpeakerEmbeddingExtractor {
    createStream(): Stream & { inputFinished(): void }
    compute(stream: Stream): Float32Array
  }

  const sherpaOnnx: {
    Vad: new (config: object, bufferSizeSec: number) => Vad
    OfflineRecognizer: new (config: object) => OfflineRecognizer
    SpeakerEmbeddingExtractor: new (config: object) => SpeakerEmbeddingExtractor
  }
  export default sherpaOnnx
}

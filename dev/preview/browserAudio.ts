import { AppError } from '@/types/appError'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { MICROPHONE_BUFFER_SAMPLE_COUNT } from '../standIns/microphone'
import captureProcessorUrl from './captureProcessor.js?url&no-inline'

/** Mixes to mono and resamples. Rejects with `microphoneFailed` when `file` is not audio. */
export async function decodeAudioFile(file: File): Promise<Float32Array> {
  const decoded = await new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ)
    .decodeAudioData(await file.arrayBuffer())
    .catch(() => {
      throw new AppError(
        'microphoneFailed',
        `${file.name} is not an audio file that this browser can decode`
      )
    })
  const context = new OfflineAudioContext(1, decoded.length, SAMPLE_RATE_HZ)
  const source = new AudioBufferSourceNode(context, { buffer: decoded })
  source.connect(context.destination)
  source.start()
  return (await context.startRendering()).getChannelData(0)
}

/** Returns the function that ends the capture. */
export async function captureBrowserMicrophone(
  onSamples: (samples: Float32Array) => void
): Promise<() => void> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ })
  await context.audioWorklet.addModule(captureProcessorUrl)
  const captureNode = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
    processorOptions: { sampleCount: MICROPHONE_BUFFER_SAMPLE_COUNT },
  })
  captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    onSamples(data)
  // Opened last, so that nothing is spoken into it while the module above loads.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  })
  context.createMediaStreamSource(stream).connect(captureNode)

  return () => {
    stream.getTracks().forEach((track) => track.stop())
    void context.close()
  }
}

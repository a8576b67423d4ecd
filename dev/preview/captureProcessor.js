/* global AudioWorkletProcessor, registerProcessor */

/** Posts its mono input in buffers of `processorOptions.sampleCount` samples. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super()
    this.buffer = new Float32Array(processorOptions.sampleCount)
    this.offset = 0
  }

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      this.buffer[this.offset++] = sample
      if (this.offset === this.buffer.length) {
        this.port.postMessage(this.buffer.slice())
        this.offset = 0
      }
    }
    return true
  }
}

registerProcessor('capture', CaptureProcessor)

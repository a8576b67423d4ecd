import type { Camera, TextRecognizer } from '@/services/camera'
import type { Language } from '@/types/language'
import { SampleDocument } from './SampleDocument'
import { SAMPLE_VISITS } from './sampleVisits'

/** Points `camera` at the sample document. */
export function addSampleDocument<CameraType extends Camera>(
  camera: CameraType,
  language: Language
): { camera: CameraType; textRecognizer: TextRecognizer } {
  const { documentLines } = SAMPLE_VISITS[language]
  const BlankPreview = camera.Preview
  const Preview: Camera['Preview'] = (props) => (
    <>
      <BlankPreview {...props} />
      {props.isActive && <SampleDocument lines={documentLines} />}
    </>
  )
  return {
    camera: { ...camera, Preview },
    textRecognizer: { recognizeText: async () => documentLines.join('\n') },
  }
}

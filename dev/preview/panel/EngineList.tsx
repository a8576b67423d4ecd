import type { ReactElement } from 'react'

function describeEngines(hasRealSpeech: boolean): [string, string][] {
  const realSpeakers = import.meta.env.HAS_SPEAKER_MODEL
    ? 'Real: CAM++'
    : 'Off: set SPEAKER_MODEL_PATH'
  const summary = import.meta.env.HAS_LANGUAGE_MODEL
    ? 'Real: llama.cpp'
    : 'Stand-in: set LLM_MODEL_PATH'
  return [
    ['Speech', hasRealSpeech ? 'Real: Moonshine, English only' : 'Stand-in'],
    ['Speakers', hasRealSpeech ? realSpeakers : 'Stand-in'],
    ['Summary', summary],
    ['Masking, evidence, encryption', 'Real'],
    ['Camera, store, downloads, server', 'Stand-in'],
  ]
}

export function EngineList({
  hasRealSpeech,
}: {
  hasRealSpeech: boolean
}): ReactElement {
  return (
    <dl>
      {describeEngines(hasRealSpeech).map(([job, engine]) => (
        <div key={job} className="row">
          <dt>{job}</dt>
          <dd>{engine}</dd>
        </div>
      ))}
    </dl>
  )
}

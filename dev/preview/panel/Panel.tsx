import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { conditionsSchema, hasRealSpeechEngines } from '../conditions'
import { previewStore, type PreviewState } from '../previewStore'
import { ConditionSelect } from './ConditionSelect'
import { EngineList } from './EngineList'

const SOURCE_HINTS = {
  'sample visit':
    'Tap the record button to play a silent, scripted visit in the language chosen in the app. Stop when it ends.',
  microphone:
    'Speak English. The first recording fetches the speech models. These notes are kept apart from the sample visit’s.',
  'audio file':
    'Choose an English recording, then tap the record button. These notes are kept apart from the sample visit’s.',
}

const DEVICE_CONDITION_NAMES = conditionsSchema
  .omit({
    audioSource: true,
    playbackSpeed: true,
    display: true,
    deviceLanguage: true,
  })
  .keyof().options

function relaunch(pendingReset: PreviewState['pendingReset']): void {
  previewStore.setState(({ launchCount }) => ({
    pendingReset,
    launchCount: launchCount + 1,
    audioStatus: '',
    serverText: '',
  }))
}

export function Panel(): ReactElement {
  const { conditions, audioStatus, clipboardText, serverText } =
    useStore(previewStore)
  const { audioSource } = conditions
  return (
    <aside className="panel">
      <h1>Shinroku preview</h1>
      <section>
        <h2>Audio</h2>
        <ConditionSelect name="audioSource" />
        {audioSource !== 'microphone' && (
          <ConditionSelect name="playbackSpeed" />
        )}
        {audioSource === 'audio file' && (
          <input
            type="file"
            accept="audio/*"
            aria-label="Audio file"
            onChange={({ target }) =>
              previewStore.setState({ audioFile: target.files?.[0] ?? null })
            }
          />
        )}
        <p>{SOURCE_HINTS[audioSource]}</p>
        <output>{audioStatus}</output>
      </section>
      <section>
        <h2>Engines</h2>
        <EngineList hasRealSpeech={hasRealSpeechEngines(conditions)} />
      </section>
      <section>
        <h2>Device</h2>
        <ConditionSelect name="display" />
        <ConditionSelect name="deviceLanguage" />
        <div className="buttons">
          <button onClick={() => relaunch(null)}>Relaunch</button>
          <button onClick={() => relaunch('ready')}>Erase data</button>
          <button onClick={() => relaunch('newInstall')}>Fresh install</button>
        </div>
        <details>
          <summary>Conditions</summary>
          {DEVICE_CONDITION_NAMES.map((name) => (
            <ConditionSelect key={name} name={name} />
          ))}
        </details>
      </section>
      <section aria-label="Clipboard">
        <h2>Clipboard</h2>
        <pre>{clipboardText || 'Empty'}</pre>
      </section>
      {serverText && (
        <section aria-label="Received by the server">
          <h2>Received by the server</h2>
          <pre>{serverText}</pre>
        </section>
      )}
    </aside>
  )
}

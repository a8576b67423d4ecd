import { useEffect, useRef, useState } from 'react'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  EMPTY_METER,
  type RecordingMeter,
} from '@/features/recording/recordingMeter'
import { recordVoiceSample } from '@/features/recording/recordVoiceSample'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { AppError } from '@/types/appError'
import { useMicrophonePermission } from '../useMicrophonePermission'

export interface VoiceRegistration {
  phase:
    'needsModel' | 'unregistered' | 'recording' | 'analysing' | 'registered'
  meter: RecordingMeter
  isMicrophoneDenied: boolean
  hadTooLittleSpeech: boolean
  start(): void
  cancel(): void
}

export function useVoiceRegistration(): VoiceRegistration {
  const { pipeline, recorder, services } = useAppStores()
  const microphone = useMicrophonePermission()
  const hasModel = useAppState(
    'models',
    ({ readyModels }) => readyModels.speaker !== null
  )
  const hasVoiceprint = useAppState(
    'voiceprint',
    (state) => state.voiceProfile !== null
  )
  const [activity, setActivity] = useState<'recording' | 'analysing' | null>(
    null
  )
  const [meter, setMeter] = useState(EMPTY_METER)
  const [hadTooLittleSpeech, setHadTooLittleSpeech] = useState(false)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => {
    const cancel = (): void => controllerRef.current?.abort()
    const unsubscribe = services.appLifecycle.subscribe((status) => {
      if (status === 'background') cancel()
    })
    return () => {
      unsubscribe()
      cancel()
    }
  }, [services])

  const registration = useAsyncAction(async () => {
    // A paused visit has released the microphone, but needs it back.
    if (recorder.getState().status !== 'idle') {
      throw new AppError('microphoneBusy', 'A visit is being recorded')
    }
    if (!(await microphone.requestPermission())) return

    controllerRef.current = new AbortController()
    setHadTooLittleSpeech(false)
    setMeter(EMPTY_METER)
    setActivity('recording')
    try {
      const { signal } = controllerRef.current
      const samples = await recordVoiceSample(services.microphone, {
        signal,
        onMeter: setMeter,
      })
      setActivity('analysing')
      setHadTooLittleSpeech(
        (await pipeline.getState().registerVoice(samples)) === 'tooLittleSpeech'
      )
    } finally {
      setActivity(null)
    }
  })

  const idlePhase = hasVoiceprint ? 'registered' : 'unregistered'
  return {
    phase: activity ?? (hasModel ? idlePhase : 'needsModel'),
    meter,
    isMicrophoneDenied: microphone.status === 'denied',
    hadTooLittleSpeech,
    start: registration.run,
    cancel: () => controllerRef.current?.abort(),
  }
}

import type { Scenario, ScenarioContext } from '../scenario'

function openModelManager({ navigation }: ScenarioContext): void {
  navigation.navigate('ModelManager')
}

export const scenarios: Scenario[] = [
  { name: 'none', setup: { modelIds: [] }, run: openModelManager },
  {
    name: 'downloading',
    setup: { modelIds: ['qwen3Small', 'campplus'] },
    async run(context) {
      context.services.modelHost.fault = 'stall'
      await context.stores.models.getState().downloadModel('qwen3Medium')
      openModelManager(context)
    },
  },
  {
    name: 'several-ready',
    setup: {
      modelIds: [
        'qwen3Small',
        'qwen3Medium',
        'gemma4',
        'senseVoice',
        'campplus',
      ],
    },
    run: openModelManager,
  },
  {
    name: 'offline',
    setup: { modelIds: ['qwen3Small'] },
    async run(context) {
      context.services.networkMonitor.setConnected(false)
      await context.stores.models.getState().downloadModel('senseVoice')
      openModelManager(context)
      await context.scrollToText(context.t('models.failures.speechOffline'))
    },
  },
  {
    name: 'storage-full',
    setup: { modelIds: ['senseVoice'] },
    async run(context) {
      context.services.fileSystem.freeBytes = 9e8
      await context.stores.models.getState().downloadModel('qwen3Small')
      openModelManager(context)
    },
  },
  {
    name: 'delete',
    async run(context) {
      openModelManager(context)
      await context.press(context.t('common.delete'))
    },
  },
]

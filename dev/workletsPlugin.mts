import { transformAsync } from '@babel/core'
import type { Plugin } from 'vite'

/** Compiles the modules that import Reanimated as Metro does; `useAnimatedStyle` throws otherwise. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.(tsx?|js)$/, exclude: /\/deps(_temp\w*)?\// },
        code: /from ['"]react-native-reanimated['"]/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        })
        return { code: result?.code ?? code, map: result?.map }
      },
    },
  }
}

import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

/** Content by overlay id, from the bottom layer to the top. */
type Layers = ReadonlyMap<string, ReactNode>

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(
  null
)

/**
 * Draws dialogs and sheets above its children, and hides all but the top layer from
 * screen readers. A native modal is not used because it would appear above the lock.
 */
export function OverlayHost({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map())
  return (
    <SetLayersContext value={setLayers}>
      <View
        collapsable={false}
        aria-hidden={layers.size > 0}
        style={styles.base}
      >
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </SetLayersContext>
  )
}

/** Renders `children` in the host, so they see the host's React contexts, not the caller's. */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId()
  const setLayers = useContext(SetLayersContext)
  if (setLayers === null) {
    throw new Error('Overlay was rendered outside OverlayHost')
  }

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, children))
  }, [setLayers, id, children])

  useLayoutEffect(() => {
    Keyboard.dismiss()
    return () =>
      setLayers(
        (layers) => new Map([...layers].filter(([layerId]) => layerId !== id))
      )
  }, [setLayers, id])

  return null
}

const styles = StyleSheet.create({ base: { flex: 1 } })

import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { conditionsSchema, type ConditionName } from '../conditions'
import { previewStore } from '../previewStore'

export function ConditionSelect({
  name,
}: {
  name: ConditionName
}): ReactElement {
  const value = useStore(previewStore, ({ conditions }) => conditions[name])
  const schema = conditionsSchema.shape[name]

  function setValue(nextValue: string): void {
    previewStore.setState(({ conditions }) => ({
      conditions: conditionsSchema.parse({ ...conditions, [name]: nextValue }),
      audioStatus: '',
    }))
  }

  return (
    <div className="row">
      <label htmlFor={name}>{schema.description}</label>
      <select
        id={name}
        value={value}
        onChange={({ target }) => setValue(target.value)}
      >
        {schema.unwrap().options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  )
}

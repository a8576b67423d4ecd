import { renderRoot } from '../renderRoot'
import { DeviceFrame } from './DeviceFrame'
import { Panel } from './Panel'
import './panel.css'

renderRoot(
  <>
    <DeviceFrame />
    <Panel />
  </>
)

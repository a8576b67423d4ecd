import { App } from '@/App'
import './app.css'
import { createPreviewServices } from './createPreviewServices'
import { applyInsets, FRAME_MEDIA_QUERY, getDisplay } from './displays'
import { loadFonts } from './fonts'
import { getConditions } from './previewStore'
import { renderRoot } from './renderRoot'

if (window.parent.matchMedia(FRAME_MEDIA_QUERY).matches) {
  applyInsets(getDisplay(getConditions()))
}
const [services] = await Promise.all([createPreviewServices(), loadFonts()])
renderRoot(<App services={services} />)

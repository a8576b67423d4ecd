import { en } from '@/i18n/locales/en'

const TOLERANCE_PX = 1.5
const TRANSLATION_KEY = `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+` // record.title
const INTERPOLATION = '\\{\\{' // {{count}}
const UNTRANSLATED_TEXT = new RegExp(`${TRANSLATION_KEY}|${INTERPOLATION}`)

function isTruncatedByDesign(element: Element): boolean {
  const { textOverflow, webkitLineClamp } = getComputedStyle(element)
  return textOverflow === 'ellipsis' || webkitLineClamp !== 'none'
}

function getTextBounds(element: Element): DOMRect {
  const box = element.getBoundingClientRect()
  if (isTruncatedByDesign(element)) return box
  const width = Math.max(box.width, element.scrollWidth)
  return new DOMRect(box.x, box.y, width, box.height)
}

/** Walks up from the text. Scrolling excuses its axis, and a swiped row the horizontal one. */
function isClipped(element: Element): boolean {
  const text = getTextBounds(element)
  let isFreeInX = false
  let isFreeInY = false
  for (
    let ancestor = element.parentElement;
    ancestor !== null;
    ancestor = ancestor.parentElement
  ) {
    const { overflowX, overflowY, transform } = getComputedStyle(ancestor)
    const box = ancestor.getBoundingClientRect()
    isFreeInX ||= overflowX === 'auto' || new DOMMatrix(transform).e !== 0
    isFreeInY ||= overflowY === 'auto'
    const excessX = Math.max(box.left - text.left, text.right - box.right)
    const excessY = Math.max(box.top - text.top, text.bottom - box.bottom)
    if (box.width > 0 && !isFreeInX && excessX > TOLERANCE_PX) return true
    if (overflowY === 'hidden' && !isFreeInY && excessY > TOLERANCE_PX) {
      return true
    }
  }
  return false
}

/** Finds text that is clipped, wider than its container, or a raw translation key. */
export function findTextProblems(): string[] {
  return [...document.querySelectorAll('#root [dir="auto"]')]
    .filter((element) => element.textContent && element.checkVisibility())
    .flatMap((element) => [
      ...(isClipped(element) ? [`clipped-text: ${element.textContent}`] : []),
      ...(UNTRANSLATED_TEXT.test(element.textContent)
        ? [`untranslated-text: ${element.textContent}`]
        : []),
    ])
}

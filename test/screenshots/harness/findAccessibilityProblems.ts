import axe from 'axe-core'

/** These concern a browser's Tab key; a phone's screen reader follows `aria-hidden` and scrolls by itself. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable']

/** A control with no role is read as plain text, and axe has no WCAG rule for that. */
function findControlsWithoutRole(): string[] {
  return [...document.querySelectorAll('div[tabindex="0"]:not([role])')]
    .filter((element) => element.checkVisibility())
    .map((element) => `missing-role: ${element.textContent}`)
}

export async function findAccessibilityProblems(): Promise<string[]> {
  const { violations } = await axe.run('#root', {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    rules: Object.fromEntries(
      BROWSER_ONLY_RULES.map((ruleId) => [ruleId, { enabled: false }])
    ),
    resultTypes: ['violations'],
    selectors: false,
    elementRef: true,
  })
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ element, html, failureSummary }) =>
          `${id}: "${element?.textContent || html}" ${failureSummary}`
      )
    ),
    ...findControlsWithoutRole(),
  ]
}

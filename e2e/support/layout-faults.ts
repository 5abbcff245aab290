import type { Page } from '@playwright/test'

/** Describes each visible text that leaves the window sideways, and each control below 44 points. */
export function findLayoutFaults(page: Page) {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 44
    const CONTROL_SELECTOR =
      'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=link]'
    const faults: string[] = []

    for (const element of document.querySelectorAll(CONTROL_SELECTOR)) {
      const { width, height } = element.getBoundingClientRect()
      if (element.checkVisibility() && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
        faults.push(`Control "${element.ariaLabel ?? element.textContent}" is ${width}x${height}`)
      }
    }

    // react-native-web sets dir="auto" on each Text.
    for (const element of document.querySelectorAll('[dir=auto]')) {
      const { left, right } = element.getBoundingClientRect()
      if (element.checkVisibility() && (left < 0 || right > window.innerWidth)) {
        faults.push(`Text "${element.textContent}" spans x=${left} to x=${right}`)
      }
    }
    return faults
  })
}

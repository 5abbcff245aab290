import type { Page, Request, Response } from '@playwright/test'

// Each recorder returns a function that reads its log. A page reload ends the in-page recorders.

/** Records every request and socket frame of `page`, and every response from `apiUrl`. */
export async function recordTraffic(page: Page, apiUrl: string) {
  const requests: unknown[] = []
  const responses: Response[] = []
  const socketFrames: string[] = []
  const addFrame = ({ payload }: { payload: string | Buffer }) =>
    socketFrames.push(typeof payload === 'string' ? payload : payload.toString('base64'))

  // Chromium reports the body of a cloned Request only if the request is intercepted.
  await page.route('**', (route) => route.continue())
  page.on('request', (request) => {
    requests.push([splitUrl(request.url()), getHeaders(request), request.postData()])
  })
  page.on('response', (response) => {
    if (response.url().startsWith(apiUrl)) responses.push(response)
  })
  page.on('websocket', (socket) => {
    requests.push(splitUrl(socket.url()))
    socket.on('framesent', addFrame).on('framereceived', addFrame)
  })
  return async () => ({
    requests,
    responses: await Promise.all(responses.map(readResponse)),
    socketFrames,
  })
}

/** Records each text, accessibility label and field value that `page` renders, however briefly. */
export async function recordTexts(page: Page) {
  const log = await page.evaluateHandle(() => {
    const texts = new Set<string>()
    new MutationObserver(() => {
      // react-native-web sets dir="auto" on each Text and TextInput.
      for (const element of document.querySelectorAll('[dir=auto], [aria-label]')) {
        if (element.ariaLabel) texts.add(element.ariaLabel)
        if (element.matches('[dir=auto]')) texts.add(element.textContent)
        if ('value' in element) texts.add(String(element.value))
      }
    }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true })
    return texts
  })
  return () => log.evaluate((texts) => [...texts])
}

/** Records each value that `page` stores, also one that it overwrites later, such as the outbox. */
export async function recordStorageWrites(page: Page) {
  const log = await page.evaluateHandle(() => {
    const values: string[] = Object.values(localStorage)
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = function (key, value) {
      values.push(value)
      setItem.call(this, key, value)
    }
    return values
  })
  return () => log.jsonValue()
}

/** Records the testID of each screen and sheet that `page` shows, in order of first appearance. */
export async function recordScreenIds(page: Page) {
  const log = await page.evaluateHandle(() => {
    const SELECTOR =
      '[data-testid^=screen-]:not([data-testid=screen-scroll-view]), [data-testid$=-sheet]'
    const testIDs = new Set<string | undefined>()
    function addVisibleIds() {
      for (const element of document.querySelectorAll<HTMLElement>(SELECTOR)) {
        if (element.checkVisibility()) testIDs.add(element.dataset.testid)
      }
    }
    addVisibleIds()
    new MutationObserver(addVisibleIds).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    })
    return testIDs
  })
  return () => log.evaluate((testIDs) => [...testIDs])
}

async function readResponse(response: Response) {
  return [getHeaders(response), await response.text()]
}

function splitUrl(url: string) {
  const { pathname, searchParams } = new URL(url)
  return [...pathname.split('/'), ...searchParams.values()]
}

/** Omits Content-Length, which can equal an amount by chance. */
function getHeaders(message: Request | Response) {
  return Object.entries(message.headers()).filter(([name]) => name !== 'content-length')
}

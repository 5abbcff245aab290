import { createFileName, html, renderDocument } from '.'

const MARKUP_TITLE = '<b>Mom & "Dad"</b> / 2027'
const ESCAPED_TITLE = '&lt;b&gt;Mom &amp; &quot;Dad&quot;&lt;/b&gt; / 2027'

describe('html', () => {
  it('escapes an interpolated string', () => {
    expect(html`<p>${MARKUP_TITLE}</p>`.markup).toBe(`<p>${ESCAPED_TITLE}</p>`)
  })

  it('escapes the values of nested templates once', () => {
    const items = ['&', "'"].map((text) => html`<i>${text}</i>`)

    expect(html`<p>${items}</p>`.markup).toBe('<p><i>&amp;</i><i>&#39;</i></p>')
  })

  it('inserts 0, and nothing for false and undefined', () => {
    expect(html`<p>${false}${0}${undefined}</p>`.markup).toBe('<p>0</p>')
  })
})

describe('renderDocument', () => {
  const markup = renderDocument({
    overline: 'Record',
    title: MARKUP_TITLE,
    subtitle: '',
    content: html``,
  })

  it('keeps the title as text', () => {
    expect(markup).toContain(`<h1 dir="auto">${ESCAPED_TITLE}</h1>`)
    expect(markup).not.toContain('<b>')
  })

  it('includes the disclaimer', () => {
    expect(markup).toContain('Figures are entered by your family; not advice')
  })
})

describe('createFileName', () => {
  const createRecordFileName = (title) =>
    createFileName({ prefix: 'Kinpact record', title, extension: 'pdf' })

  it.each([
    ['Mom’s care', 'Kinpact-record-Moms-care.pdf'],
    [MARKUP_TITLE, 'Kinpact-record-b-Mom-Dad-b-2027.pdf'],
    ['Plan #2: 100% at home?', 'Kinpact-record-Plan-2-100-at-home.pdf'],
    ['../..\\notes', 'Kinpact-record-notes.pdf'],
    ['दादी की देखभाल', 'Kinpact-record-दादी-की-देखभाल.pdf'],
    ['🏡❤️', 'Kinpact-record.pdf'],
    ['...', 'Kinpact-record.pdf'],
  ])('converts the title %s to %s', (title, expectedFileName) => {
    expect(createRecordFileName(title)).toBe(expectedFileName)
  })

  it.each(['द', '𠮷'])('stays within 255 bytes for a title of 80 × %s', (character) => {
    expect(Buffer.byteLength(createRecordFileName(character.repeat(80)))).toBeLessThanOrEqual(255)
  })
})

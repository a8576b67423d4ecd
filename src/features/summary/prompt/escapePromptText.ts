// eslint-disable-next-line no-control-regex -- Control characters can end a line or a C string.
const SEPARATOR_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]+/g

// `<|im_end|>`, `</transcript>`, `<think>`
const TAG_START = String.raw`<(?! )`
// `[INST]`, but not the placeholder `[NAME1]`
const BRACKET_START = String.raw`\[(?! |[A-Z]+\d+\])`
const MARKUP_START_PATTERN = new RegExp(`${TAG_START}|${BRACKET_START}`, 'g')

/**
 * Returns `text` on one line, with a space inside anything that could open a
 * tag. llama.cpp parses special tokens anywhere in a prompt, and a line break
 * would start another speaker's turn. No visible character changes, so `<140`
 * keeps its meaning.
 */
export function escapePromptText(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(MARKUP_START_PATTERN, '$& ')
    .trim()
}

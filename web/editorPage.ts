/** The editor page is a separate chunk, which the guest page never loads. */
export async function loadEditorPage(): Promise<string> {
  const { EDITOR_PAGE_HTML } = await import('../editor/generated/page');
  return EDITOR_PAGE_HTML;
}

/** expo-print would print the app's own page, so the document goes in a hidden frame. */
export function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => {
        frame.remove();
      });
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

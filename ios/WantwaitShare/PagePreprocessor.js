/* exported ExtensionPreprocessingJS */

// Safari looks up this global and calls `run` in the shared page before it starts the extension.
var ExtensionPreprocessingJS = {
  run(extensionArguments) {
    const MAX_HTML_BYTES = 8 * 1024 * 1024;

    const page = { url: document.URL, title: document.title };
    const html = document.documentElement.outerHTML;
    if (new Blob([html]).size <= MAX_HTML_BYTES) {
      page.html = html;
    }
    extensionArguments.completionFunction(page);
  },
};

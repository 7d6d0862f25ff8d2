import type * as Native from './print';

/** It stays until the next job, since some browsers return from printing while their dialog still reads it. */
let frame: HTMLIFrameElement | undefined;

export const print: typeof Native.print = async ({ html, fileStem }) => {
  frame?.remove();
  const own = (frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true }));
  own.style.cssText = 'position:fixed;width:1000px;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    own.onload = loaded;
    document.body.append(own);
  });
  // A saved PDF is named after the page in some browsers, and after the frame in others.
  const { title } = document;
  document.title = own.contentDocument!.title = fileStem;
  try {
    own.contentWindow!.print();
    return 'closed';
  } finally {
    document.title = title;
  }
};

export const mail: typeof Native.mail = undefined;

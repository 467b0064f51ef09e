/* A5 is 419.5 by 595.3 pt. Chromium rounds paper sizes, so the sheet uses a size that it keeps exactly. */
@page {
  size: 420pt 594.96pt;
  margin: 0;
}

:root:has(.sheet) {
  color-scheme: light;
  background: var(--paper);
}

.sheet {
  --min-text-size: 0px;

  width: 420pt;
  height: 594.96pt;
  contain: strict;
  break-inside: avoid;

  & + & {
    break-before: page;
  }

  /* The cassette comes from the door view; its blurred shadow would print as a bitmap. */
  & [data-playing] {
    box-shadow: var(--cut-shadow);
  }
}

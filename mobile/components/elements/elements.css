/* React Native's defaults. `:where` lets any Tailwind class override them. */
:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.press) {
  touch-action: manipulation;
}

:where(.words) {
  position: relative;
  display: inline;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}

.glyph {
  position: relative;
  flex-shrink: 0;
  width: 1em;
  height: 1em;
  font-family: ionicons;
  line-height: 1;
  text-align: center;
  user-select: none;
}

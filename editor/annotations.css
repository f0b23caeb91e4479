.mention {
  padding: 1px 4px;
  border-radius: 6px;
  font-weight: 500;
  color: var(--document);
  background: var(--documentFill);
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}
.mention[data-appearance='agent'] {
  color: var(--agent);
  background: var(--agentFill);
}
.mention[data-appearance='item'] {
  text-decoration: underline;
  text-underline-offset: 3px;
  cursor: pointer;
}
.mention[data-appearance='unavailable'] {
  color: var(--textMetadata);
  background: var(--controlFill);
}
.mention-query {
  color: var(--document);
}

.comment {
  --commentLine: #e3b230;
  scroll-margin: 56px;
  cursor: pointer;
}
span.comment {
  padding: 1px 0;
  border-bottom: 2px solid var(--commentLine);
  background: var(--warningFill);
}
span.comment.is-active {
  background: linear-gradient(#e3b23040, #e3b23040) var(--warningFill);
}
.comment:not(span) {
  outline: 2px solid var(--commentLine);
  outline-offset: 2px;
}

.remote-caret {
  position: relative;
  margin: 0 -1px;
  border-left: 2px solid var(--caretColor);
  pointer-events: none;
}
.remote-caret::after,
.remote-block[data-name]::after {
  content: attr(data-name);
  position: absolute;
  top: 0;
  left: 0;
  z-index: 1;
  padding: 0 7px 0 5px;
  border-radius: 0 9px 9px 0;
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
  letter-spacing: 0;
  white-space: nowrap;
  color: var(--textOnTint);
  background: var(--caretColor);
  animation: fade-out 200ms 3s forwards;
}

.remote-block {
  position: relative;
  border-radius: 4px;
  background-color: var(--agentFill);
  box-shadow: 0 0 0 4px var(--agentFill);
}
.remote-block[data-name]::after {
  top: -14px;
  right: 0;
  left: auto;
  padding: 0 7px;
  border-radius: 9px;
  pointer-events: none;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

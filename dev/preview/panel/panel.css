.preview,
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}
.panel {
  display: none;
}

.notice {
  max-width: 420px;
  margin: auto;
  padding: 24px;
  font:
    16px/1.5 system-ui,
    sans-serif;
  color: #10211f;
  /* Stays hidden for the moment that the first tab needs to get the lock. */
  animation: reveal 0s 500ms backwards;
}
.notice h1 {
  font-size: 22px;
}
@keyframes reveal {
  from {
    visibility: hidden;
  }
}

@media (min-width: 800px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d9e0de;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 76px);
    padding: 22px 8px;
    border-radius: 32px;
    background: #040a09;
    box-shadow: 0 12px 40px #10211f29;
  }
  .phone > div {
    border-radius: 14px;
    overflow: clip;
  }
  .panel {
    display: block;
    width: 340px;
    height: min(844px, 100vh - 32px);
    overflow-y: auto;
    font:
      13px/1.5 system-ui,
      sans-serif;
    color: #10211f;
    overflow-wrap: anywhere;
  }
  .panel h2 {
    margin: 16px 0 4px;
    font-size: 13px;
  }
  .panel p {
    margin: 4px 0;
  }
  .panel button {
    margin: 0 4px 4px 0;
  }
}

/* A multiline input grows with its text on a phone. */
.phone textarea {
  field-sizing: content;
}

/* A browser scrolls `overflow: hidden` to an input that takes focus while its sheet slides in. */
.phone [role='dialog'],
.phone [role='dialog'] > div {
  overflow: clip !important;
}

.widgets {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
  font-family: Roboto, system-ui, sans-serif;
  line-height: 1.17;
  cursor: pointer;
}
.widget-line,
.widget-paragraph {
  flex: none;
  max-width: 100%;
  /* The font padding of Android's TextView. */
  margin: 0.12em 0 0.04em;
  overflow: hidden;
}
.widget-line {
  white-space: nowrap;
  text-overflow: ellipsis;
}
.widget-paragraph {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

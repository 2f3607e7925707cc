body {
  background: var(--page);
  overflow-wrap: break-word;
}

/* Keeps a focused input clear of the bar that holds Save. */
html {
  scroll-padding-bottom: 6rem;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--field-line);
}

.mantine-Checkbox-input:not(:checked, [data-indeterminate], [data-error]) {
  border-color: var(--field-line);
}

.mantine-Input-input:disabled {
  border-color: var(--line);
  background: light-dark(var(--mantine-color-gray-1), var(--mantine-color-dark-5));
  color: light-dark(var(--mantine-color-gray-7), var(--mantine-color-dark-1));
  opacity: 1;
}

.mantine-ActionIcon-root:disabled {
  background: none;
  opacity: 0.35;
}

/* A card's shadow would otherwise pass on to each panel inside it. */
.mantine-Paper-root {
  --paper-shadow: none;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-size: 0.8125rem;
  font-weight: 500;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: 1.3;
}

.mantine-NavLink-root {
  padding-block: 0.375rem;
  border-radius: var(--mantine-radius-md);
  font-weight: 500;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  white-space: nowrap;
}

/* What users typed, with its line breaks, however long its words. */
.written {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media print {
  body {
    background: none;
  }

  /* Even an empty portal would add a blank page after the last sheet. */
  [data-portal],
  .screen-only {
    display: none !important;
  }
}

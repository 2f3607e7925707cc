@page sheet {
  margin: 14mm;
}

@page a4 {
  size: A4;
  margin: 0;
}

@page letter {
  size: letter;
  margin: 0;
}

.sheet,
.labels {
  background: white;
  print-color-adjust: exact;

  & + & {
    break-before: page;
  }

  @media screen {
    margin: var(--mantine-spacing-xl) auto;
    outline: 1px solid var(--line);
    box-shadow: var(--mantine-shadow-md);
  }
}

.sheet {
  page: sheet;

  @media screen {
    max-width: 210mm;
    padding: 14mm;
  }

  /* Keeps an ordinary job to one page. */
  @media print {
    zoom: 0.8;
  }

  & h3 {
    margin-block: var(--mantine-spacing-md) var(--mantine-spacing-xs);
    padding-top: var(--mantine-spacing-sm);
    border-top: 1px solid var(--line);
    break-after: avoid;
  }

  & dl {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: var(--mantine-spacing-xs) var(--mantine-spacing-md);
    margin: 0;
  }

  & [data-wide] {
    grid-column: 1 / -1;
  }

  & [role='listitem'] {
    break-inside: avoid;
  }
}

.closing {
  display: grid;
  grid-auto-columns: 3fr 2fr;
  grid-auto-flow: column;
  gap: var(--mantine-spacing-md);
  break-inside: avoid;
}

.labels {
  display: grid;
  place-content: start center;

  /* 3 by 8 labels of 63.5 by 33.9 mm. */
  &[data-paper='a4'] {
    --code-size: 27mm;
    page: a4;
    grid-template: repeat(8, 33.9mm) / repeat(3, 63.5mm);
    column-gap: 2.5mm;
    width: 210mm;
    padding-block: 12.9mm 12mm;
  }

  /* 3 by 10 labels of 2⅝ by 1 inch. */
  &[data-paper='letter'] {
    --code-size: 0.94in;
    page: letter;
    grid-template: repeat(10, 1in) / repeat(3, 2.625in);
    column-gap: 0.125in;
    width: 8.5in;
    padding-block: 0.5in 0.45in;
  }
}

.label {
  display: grid;
  grid-template-columns: var(--code-size) 1fr;
  align-items: center;
  padding-inline: 1mm 2mm;
  overflow: hidden;

  @media screen {
    border-radius: 2mm;
    outline: 1px dashed var(--line);
  }
}

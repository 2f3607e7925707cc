.plan {
  position: relative;

  & img {
    display: block;
    width: 100%;
    height: auto;
    border-radius: var(--mantine-radius-sm);
    outline: 1px solid var(--line);
    background: white;
  }

  & svg {
    position: absolute;
    width: 32px;
    height: 32px;
    /* The glyph's point lies a sixteenth above the foot of its box. */
    translate: -50% -93.75%;
    color: var(--mantine-color-yellow-5);
    stroke: var(--mantine-color-pine-8);
    stroke-width: 20;
  }
}

/* Tailwind's browser reset overrides placeholderTextColor. */
:is(input, textarea)::placeholder {
  color: var(--color-muted) !important;
}

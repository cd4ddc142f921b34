/* Tailwind's browser reset overrides placeholderTextColor, also on the empty field itself. */
:is(input, textarea)::placeholder,
:is(input, textarea):placeholder-shown {
  color: var(--color-muted) !important;
}

pre-commit:
  commands:
    format:
      run: npx oxfmt --no-error-on-unmatched-pattern {staged_files}
      stage_fixed: true

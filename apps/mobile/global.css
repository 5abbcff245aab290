@import 'tailwindcss';
@import 'uniwind';
@import '@kinpact/tokens/theme.css';

@source './src';

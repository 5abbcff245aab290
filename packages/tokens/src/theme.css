/* Uniwind requires both variants to define the same variables. */

@theme {
  --radius-control: 12px;
  --radius-card: 20px;
  --spacing-gutter: 20px;
  --spacing-target: 44px;
}

@utility shadow-card {
  box-shadow: 0 2px 16px -6px rgba(34, 29, 22, 0.12);
}

@utility shadow-floating {
  box-shadow: 0 4px 20px -2px rgba(34, 29, 22, 0.2);
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f6f2ec;
      --color-card: #fffdf9;
      --color-foreground: #221d16;
      --color-muted-foreground: #6b6255;
      --color-primary: #0f766e;
      --color-primary-foreground: #ffffff;
      --color-accent: #d9efec;
      --color-accent-foreground: #0b544c;
      --color-muted: #f0e9dc;
      --color-border: #e8e0d4;
      --color-input: #8a8072;
      --color-success: #166534;
      --color-warning: #9a3412;
      --color-warning-surface: #fbe8d8;
      --color-destructive: #b91c1c;
      --color-destructive-foreground: #ffffff;
      --color-scrim: #17141199;

      --color-avatar-teal: #d9efec;
      --color-avatar-teal-foreground: #0b544c;
      --color-avatar-indigo: #e2e3fc;
      --color-avatar-indigo-foreground: #3730a3;
      --color-avatar-orange: #fbe8d8;
      --color-avatar-orange-foreground: #9a3412;
      --color-avatar-pink: #f9e0ea;
      --color-avatar-pink-foreground: #831843;

      --color-illustration-teal: #8fd1c9;
      --color-illustration-orange: #f8cba0;
      --color-illustration-indigo: #c7c7f7;

      --color-chart-monthly: #0f766e;
      --color-chart-travel: #6366f1;
      --color-chart-food-stay: #c96a05;
      --color-chart-lost-earnings: #be5a84;
      --color-chart-upfront: #57534e;

      --color-grade-excellent: #0b544c;
      --color-grade-excellent-foreground: #ffffff;
      --color-grade-very-good: #0f766e;
      --color-grade-very-good-foreground: #ffffff;
      --color-grade-good: #9fd6cf;
      --color-grade-good-foreground: #221d16;
      --color-grade-fair: #ecd9a6;
      --color-grade-fair-foreground: #221d16;
      --color-grade-poor: #f0a873;
      --color-grade-poor-foreground: #221d16;
      --color-grade-reject: #9a3412;
      --color-grade-reject-foreground: #ffffff;
    }

    @variant dark {
      --color-background: #171411;
      --color-card: #201c17;
      --color-foreground: #f2ede4;
      --color-muted-foreground: #a89c8a;
      --color-primary: #2aa79b;
      --color-primary-foreground: #06201c;
      --color-accent: #1f3a35;
      --color-accent-foreground: #b8e5dd;
      --color-muted: #332c22;
      --color-border: #3a332a;
      --color-input: #827868;
      --color-success: #4ade80;
      --color-warning: #fb923c;
      --color-warning-surface: #3b2415;
      --color-destructive: #f87171;
      --color-destructive-foreground: #171411;
      --color-scrim: #000000b3;

      --color-avatar-teal: #1f3a35;
      --color-avatar-teal-foreground: #b8e5dd;
      --color-avatar-indigo: #2b2c55;
      --color-avatar-indigo-foreground: #c9cbfa;
      --color-avatar-orange: #452a16;
      --color-avatar-orange-foreground: #fdc9a0;
      --color-avatar-pink: #47202f;
      --color-avatar-pink-foreground: #f6bfd4;

      --color-illustration-teal: #2c7d74;
      --color-illustration-orange: #a8672f;
      --color-illustration-indigo: #5a5bb0;

      --color-chart-monthly: #2aa79b;
      --color-chart-travel: #9294f8;
      --color-chart-food-stay: #f0a53e;
      --color-chart-lost-earnings: #e089ae;
      --color-chart-upfront: #b3aba0;

      --color-grade-excellent: #8fe0d5;
      --color-grade-excellent-foreground: #06201c;
      --color-grade-very-good: #2aa79b;
      --color-grade-very-good-foreground: #06201c;
      --color-grade-good: #25655d;
      --color-grade-good-foreground: #f2ede4;
      --color-grade-fair: #6b5b2b;
      --color-grade-fair-foreground: #f2ede4;
      --color-grade-poor: #e89a5f;
      --color-grade-poor-foreground: #171411;
      --color-grade-reject: #f87171;
      --color-grade-reject-foreground: #171411;
    }
  }
}

flows:
  - flows/*

-- The role of the default development DATABASE_URL. It creates the dev and test databases.
DO $$
BEGIN
  CREATE ROLE kinpact LOGIN CREATEDB PASSWORD 'kinpact';
EXCEPTION
  WHEN duplicate_object THEN NULL;
END
$$;

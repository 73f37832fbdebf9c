-- Photos that may be unused: each is deleted at due_at unless a record references it then. Until
-- then, an open form can still save it and a phone's cached catalog can still show it.
CREATE TABLE photo_deletions (
    photo_id text PRIMARY KEY,
    due_at timestamptz NOT NULL DEFAULT now() + interval '7 days'
);

CREATE FUNCTION schedule_photo_deletions(photo_ids text[]) RETURNS void LANGUAGE sql AS $$
    INSERT INTO photo_deletions (photo_id) SELECT DISTINCT unnest(photo_ids) ORDER BY 1
    ON CONFLICT (photo_id) DO UPDATE SET due_at = excluded.due_at
$$;

CREATE FUNCTION schedule_previous_photo_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'properties' THEN
        PERFORM schedule_photo_deletions(OLD.photo_ids);
    ELSE
        PERFORM schedule_photo_deletions(ARRAY[OLD.photo_id]);
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER photo_removed AFTER UPDATE OF photo_ids ON properties
    FOR EACH ROW WHEN (NOT NEW.photo_ids @> OLD.photo_ids)
    EXECUTE FUNCTION schedule_previous_photo_deletions();
CREATE TRIGGER photo_removed AFTER UPDATE OF photo_id OR DELETE ON news_items
    FOR EACH ROW WHEN (OLD.photo_id IS NOT NULL)
    EXECUTE FUNCTION schedule_previous_photo_deletions();

ALTER TABLE properties
    -- The normalized name in the feed. It identifies a property whose ID in the feed has changed,
    -- even after a specialist has renamed it.
    ADD COLUMN external_name_key text NOT NULL DEFAULT '',
    -- Set when a feed import withdraws a sold-out property, and restored if its flats return.
    ADD COLUMN status_before_sold_out property_status;

-- Without the reset, a feed could republish a property that a specialist withdrew later.
CREATE FUNCTION reset_status_before_sold_out() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.status_before_sold_out = NULL;
    RETURN NEW;
END
$$;

CREATE TRIGGER property_restored BEFORE UPDATE OF status ON properties
    FOR EACH ROW WHEN (OLD.status = 'withdrawn' AND NEW.status <> 'withdrawn')
    EXECUTE FUNCTION reset_status_before_sold_out();

-- The last run of the daily refresh.
CREATE TABLE daily_refresh_run (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    started_at timestamptz NOT NULL,
    -- The cause of a failure in the specialists' words, or null after a successful run.
    failure text,
    added_count bigint NOT NULL,
    changed_count bigint NOT NULL,
    withdrawn_count bigint NOT NULL,
    skipped_count bigint NOT NULL,
    unchanged_count bigint NOT NULL,
    last_succeeded_at timestamptz
);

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

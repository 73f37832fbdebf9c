CREATE TABLE regions (
    code text PRIMARY KEY,
    name text NOT NULL CHECK (name <> ''),
    center_lat double precision NOT NULL CHECK (center_lat BETWEEN -90 AND 90),
    center_lon double precision NOT NULL CHECK (center_lon BETWEEN -180 AND 180)
);

-- lower() ignores Cyrillic letters in a database with the C locale, so they are translated.
CREATE FUNCTION fold_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT translate(
        lower(input),
        'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯё',
        'абвгдеежзийклмнопрстуфхцчшщъыьэюяе'
    )
$$;

CREATE TYPE price_category AS ENUM ('economy', 'comfort', 'business');
CREATE TYPE property_status AS ENUM ('draft', 'published', 'withdrawn');

CREATE TABLE properties (
    id text PRIMARY KEY,
    status property_status NOT NULL,
    name text NOT NULL CHECK (name <> ''),
    developer_name text NOT NULL DEFAULT '',
    region_code text REFERENCES regions,
    address text NOT NULL DEFAULT '',
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lon double precision CHECK (lon BETWEEN -180 AND 180),
    price_from bigint NOT NULL CHECK (price_from > 0),
    price_category price_category,
    discount_pct double precision NOT NULL DEFAULT 0 CHECK (discount_pct BETWEEN 0 AND 100),
    cashback_rub bigint NOT NULL DEFAULT 0 CHECK (cashback_rub >= 0),
    completion text NOT NULL DEFAULT '' CHECK (completion ~ '^(Q[1-4] [0-9]{4})?$'),
    photo_ids text[] NOT NULL DEFAULT '{}',
    -- An array of {type, areaM2, priceRub}, always read and written whole.
    flats jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(flats) = 'array'),
    developer_note text NOT NULL DEFAULT '',
    updated_at timestamptz NOT NULL DEFAULT now(),
    -- The feed that created the property, and the property's key in that feed.
    feed_name text,
    external_id text,
    -- API names of the fields that a specialist changed. A feed import keeps their values.
    edited_fields text[] NOT NULL DEFAULT '{}',
    -- The normalized name in the feed. It identifies a property whose ID in the feed has changed,
    -- even after a specialist has renamed it.
    external_name_key text NOT NULL DEFAULT '',
    -- Set when a feed import withdraws a sold-out property, and restored if its flats return.
    status_before_sold_out property_status,
    search_text text NOT NULL GENERATED ALWAYS AS (
        fold_search_text(name || ' ' || developer_name || ' ' || address)
    ) STORED,
    UNIQUE (feed_name, external_id),
    CONSTRAINT feed_key_is_complete CHECK ((feed_name IS NULL) = (external_id IS NULL)),
    CONSTRAINT published_property_is_complete CHECK (
        status <> 'published' OR num_nulls(region_code, price_category, lat, lon) = 0
    )
);

CREATE INDEX properties_region_code_index ON properties (region_code);
CREATE INDEX properties_name_index ON properties (name, id);
CREATE INDEX properties_unpublished_index ON properties (status) WHERE status <> 'published';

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

-- The daily job changes only the rows whose origin is 'daily_job'.
CREATE TYPE record_origin AS ENUM ('manual', 'daily_job');
CREATE TYPE offer_program AS ENUM ('standard', 'family');

CREATE TABLE bank_offers (
    id text PRIMARY KEY,
    bank_name text NOT NULL CHECK (bank_name <> ''),
    program offer_program NOT NULL,
    rate_pct double precision NOT NULL CHECK (rate_pct BETWEEN 0 AND 100),
    max_loan_rub bigint NOT NULL CHECK (max_loan_rub > 0),
    min_down_pct double precision NOT NULL CHECK (min_down_pct BETWEEN 0 AND 100),
    max_term_months integer NOT NULL CHECK (max_term_months > 0),
    valid_from date NOT NULL,
    valid_to date CHECK (valid_to >= valid_from),
    origin record_origin NOT NULL DEFAULT 'manual'
);

CREATE TABLE scheme_params (
    year integer PRIMARY KEY,
    annual_contribution_rub bigint NOT NULL CHECK (annual_contribution_rub > 0),
    max_age_years integer NOT NULL CHECK (max_age_years > 18),
    min_membership_years integer NOT NULL CHECK (min_membership_years >= 0),
    origin record_origin NOT NULL DEFAULT 'manual'
);

CREATE TABLE news_items (
    id text PRIMARY KEY,
    title text NOT NULL CHECK (title <> ''),
    summary text NOT NULL,
    body text NOT NULL,
    photo_id text,
    published_at timestamptz NOT NULL,
    is_draft boolean NOT NULL DEFAULT false
);

CREATE INDEX news_items_published_at_index ON news_items (published_at) WHERE NOT is_draft;

CREATE TYPE lookup_kind AS ENUM ('agreement', 'certificate');
CREATE TYPE lookup_state AS ENUM (
    'received', 'processing', 'in_review', 'returned', 'signed', 'dispatched', 'paid', 'expired'
);

CREATE TABLE lookups (
    kind lookup_kind NOT NULL,
    -- The number without dashes, with look-alike Cyrillic letters replaced by Latin ones.
    match_key text COLLATE "C" NOT NULL,
    number text NOT NULL,
    state lookup_state NOT NULL,
    note text,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (kind, match_key),
    CONSTRAINT state_belongs_to_kind CHECK (
        CASE kind
            WHEN 'agreement' THEN state IN ('received', 'in_review', 'returned', 'signed', 'paid')
            ELSE state IN ('received', 'processing', 'signed', 'dispatched', 'expired')
        END
    )
);

CREATE TABLE association (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    name text,
    hotline_phone text,
    privacy_text text,
    contact_email text
);

INSERT INTO association DEFAULT VALUES;

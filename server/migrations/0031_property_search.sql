-- lower() ignores Cyrillic letters in a database with the C locale, so they are translated.
CREATE FUNCTION fold_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT translate(
        lower(input),
        'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯё',
        'абвгдеежзийклмнопрстуфхцчшщъыьэюяе'
    )
$$;

ALTER TABLE properties ADD COLUMN search_text text NOT NULL
    GENERATED ALWAYS AS (fold_search_text(name || ' ' || developer_name || ' ' || address)) STORED;

CREATE INDEX properties_name_index ON properties (name, id);
CREATE INDEX properties_unpublished_index ON properties (status) WHERE status <> 'published';

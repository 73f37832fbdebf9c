{% import "back_office/macros/editor.html" as editor -%}
{{ editor::photo(photo_id) }}

{# Parts that the content editors share. #}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}

{# The form around the caller's cards and action bar. #}
{% macro record_form(form, class="") -%}
<form class="stack {{ class }}" method="post" data-warn-unsaved>
  <input type="hidden" name="baseline" value="{{ form.get_value("baseline") }}">
  {{ fields::error_summary(form) }}
  {{ caller() }}
</form>
{%- endmacro %}

{# The delete button opens the page's dialog with the ID `delete`. #}
{% macro action_bar(can_delete) -%}
<div class="action-bar">
  <button class="button button-primary">Сохранить</button>
  {% if can_delete %}{{ ui::dialog_button("delete", "Удалить", class="button-danger", icon="trash") }}{% endif %}
</div>
{%- endmacro %}

{% macro section_heading(title, description) -%}
<div class="section-heading"><h2>{{ title }}</h2><p class="muted">{{ description }}</p></div>
{%- endmacro %}

{% macro markdown_field(form, name, label) -%}
{{ fields::textarea(form, name, label, rows=16, hint="Абзацы разделяйте пустой строкой. Оформление: ## Заголовок, **жирный текст**, - пункт списка, [текст ссылки](адрес).") }}
{%- endmacro %}

{% macro origin_notice(origin) -%}
{% if let RecordOrigin::DailyJob = origin %}
  {% call ui::notice("info") %}
    Эта запись приходит из ежедневного обновления. Если изменить её здесь, обновляться сама она
    перестанет. Если удалить, вернётся при следующем обновлении.
  {% endcall %}
{% endif %}
{%- endmacro %}

{% macro thumbnail(photo_id) -%}
{% if let Some(id) = photo_id -%}
  <img class="thumbnail" src="/photos/{{ id }}/card" alt="" loading="lazy">
{%- else -%}
  <span class="thumbnail">{{ ui::icon("image") }}</span>
{%- endif %}
{%- endmacro %}

{% macro photo(photo_id) -%}
<li class="photo" data-item>
  <input type="hidden" name="photos" value="{{ photo_id }}">
  <img src="/photos/{{ photo_id|urlencode_strict }}/card" alt="Загруженное фото">
  <div class="photo-actions">
    <button type="button" class="icon-button" data-move-item="back" aria-label="Переместить назад">{{ ui::icon("chevron-left") }}</button>
    <button type="button" class="icon-button" data-move-item="forward" aria-label="Переместить вперёд">{{ ui::icon("chevron-right") }}</button>
    <button type="button" class="icon-button" data-remove-item aria-label="Убрать фото">{{ ui::icon("trash") }}</button>
  </div>
</li>
{%- endmacro %}

{# With a `max_count` of 1, a new photo replaces the previous one. #}
{% macro photos_field(form, label, max_count) -%}
<div class="stack" data-photos data-max-count="{{ max_count }}" data-max-bytes="{{ crate::files::MAX_PHOTO_BYTES }}">
  <ul class="photos">{% for photo_id in form.get_values("photos") %}{{ photo(photo_id) }}{% endfor %}</ul>
  <div class="field">
    <label class="file-picker">
      <input type="file" accept="image/jpeg,image/png,image/webp" aria-describedby="photos-description"{% if max_count > 1 %} multiple{% endif %}>
      {{ ui::icon("image") }}
      <span class="file-names" role="status"></span>
      <span class="file-prompt">{{ label }}</span>
    </label>
    {{ fields::description(form, "photos", "JPEG, PNG или WebP размером до {}"|format(crate::files::MAX_PHOTO_BYTES|file_size)) }}
    <p class="field-error upload-errors" role="alert"></p>
  </div>
</div>
{%- endmacro %}

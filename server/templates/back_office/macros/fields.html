{# Form fields. `form` is a FormState, which supplies each field's value and error. #}
{% import "back_office/macros/ui.html" as ui %}

{% macro control_attributes(form, name) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-description"
{%- if form.get_error(name).is_some() %} aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro description(form, name, hint="") -%}
<div class="field-description" id="{{ name }}-description">
  {%- if let Some(error) = form.get_error(name) %}<p class="field-error">{{ error }}</p>{% endif %}
  {%- if !hint.is_empty() %}<p>{{ hint }}</p>{% endif -%}
</div>
{%- endmacro %}

{# The label and the description around the caller's control. #}
{% macro field(form, name, label, hint="") -%}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ caller() }}
  {{ description(form, name, hint) }}
</div>
{%- endmacro %}

{% macro text(form, name, label, hint="", unit="", inputmode="text", placeholder="") -%}
{% call field(form, name, label, hint) %}
  <div class="input-group">
    <input {{ control_attributes(form, name) }} value="{{ form.get_value(name) }}" inputmode="{{ inputmode }}" placeholder="{{ placeholder }}" autocomplete="off">
    {% if !unit.is_empty() %}<span class="input-unit">{{ unit }}</span>{% endif %}
  </div>
{% endcall %}
{%- endmacro %}

{% macro textarea(form, name, label, rows=4, hint="") -%}
{% call field(form, name, label, hint) %}
  <textarea {{ control_attributes(form, name) }} rows="{{ rows }}">{{ form.get_value(name) }}</textarea>
{% endcall %}
{%- endmacro %}

{# `options` holds (value, label) pairs. `placeholder` labels an extra option with an empty value. #}
{% macro select(form, name, label, options, placeholder="", hint="") -%}
{% call field(form, name, label, hint) %}
  <select {{ control_attributes(form, name) }}>
    {% if !placeholder.is_empty() %}<option value="">{{ placeholder }}</option>{% endif %}
    {% for (option_value, option_label) in options.iter() -%}
      <option value="{{ option_value }}"{% if form.has_value(name, option_value) %} selected{% endif %}>{{ option_label }}</option>
    {% endfor %}
  </select>
{% endcall %}
{%- endmacro %}

{# Radio buttons that look like a segmented control. `options` holds (value, label) pairs. #}
{% macro choice(form, name, label, options, hint="") -%}
<fieldset class="field" role="radiogroup" {{ control_attributes(form, name) }} tabindex="-1">
  <legend>{{ label }}</legend>
  <div class="segments">
    {% for (option_value, option_label) in options.iter() %}
      <label><input type="radio" name="{{ name }}" value="{{ option_value }}"{% if form.has_value(name, option_value) %} checked{% endif %}>{{ option_label }}</label>
    {% endfor %}
  </div>
  {{ description(form, name, hint) }}
</fieldset>
{%- endmacro %}

{# The browser labels its own file control in the browser's language, so that control is transparent. #}
{% macro file(form, name, label, accept, multiple=false, hint="") -%}
{% call field(form, name, label, hint) %}
  <div class="file-picker">
    <input type="file" {{ control_attributes(form, name) }} accept="{{ accept }}"{% if multiple %} multiple{% endif %}>
    {{ ui::icon("attach") }}
    <span class="file-names"></span>
    <span class="file-prompt">Выберите или перетащите {% if multiple %}файлы{% else %}файл{% endif %}</span>
  </div>
{% endcall %}
{%- endmacro %}

{% macro error_summary(form) -%}
{% if form.has_errors() %}
  {% call ui::notice("error") %}Не удалось сохранить. Исправьте отмеченные поля.{% endcall %}
{% endif %}
{%- endmacro %}

{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}

{% macro status_badge(status, is_complete) -%}
{% match status %}
  {% when PropertyStatus::Published %}{{ ui::badge("Опубликована", "success") }}
  {% when PropertyStatus::Withdrawn %}{{ ui::badge("Снята") }}
  {% when PropertyStatus::Draft %}
    {% if is_complete %}{{ ui::badge("Черновик", "info") }}{% else %}{{ ui::badge("Ждёт заполнения", "warning") }}{% endif %}
{% endmatch %}
{%- endmacro %}

{% macro flat_cell(form, index, column, label, unit="") -%}
{% let name = "flats.{}"|format(column) %}
{% let cell_name = "flats[{}].{}"|format(index, column) %}
<div class="field">
  <div class="input-group">
    <input name="{{ name }}" value="{% if let Some(value) = form.get_values(name).get(*index) %}{{ value }}{% endif %}" aria-label="{{ label }}" placeholder="{{ label }}" autocomplete="off"
      {%- if unit.is_empty() %} list="flat-types"{% else %} inputmode="decimal"{% endif %}
      {%- if form.get_error(cell_name).is_some() %} aria-invalid="true" aria-describedby="{{ cell_name }}-description"{% endif %}>
    {% if !unit.is_empty() %}<span class="input-unit">{{ unit }}</span>{% endif %}
  </div>
  {% if form.get_error(cell_name).is_some() %}{{ fields::description(form, cell_name) }}{% endif %}
</div>
{%- endmacro %}

{# An `index` past the last row gives a blank row. #}
{% macro flat_row(form, index) -%}
<div class="flat" role="group" aria-label="Квартира" data-item>
  {{ flat_cell(form, index, "type", "Тип") }}
  {{ flat_cell(form, index, "areaM2", "Площадь", "м²") }}
  {{ flat_cell(form, index, "priceRub", "Цена", "₽") }}
  <button type="button" class="icon-button" data-remove-item aria-label="Убрать квартиру">{{ ui::icon("trash") }}</button>
</div>
{%- endmacro %}

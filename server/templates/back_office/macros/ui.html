{# `name` is a symbol of static/back-office/icons.svg. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ crate::back_office::assets::get_asset_url("icons.svg") }}#{{ name }}"/></svg>
{%- endmacro %}

{# `intent` is neutral, info, success, warning or error. #}
{% macro badge(label, intent="neutral") -%}
<span class="badge intent-{{ intent }}">{{ label }}</span>
{%- endmacro %}

{# `intent` is info, success, warning or error. #}
{% macro notice(intent="info") -%}
<div class="notice intent-{{ intent }}" role="status">{{ icon(intent) }}<div>{{ caller() }}</div></div>
{%- endmacro %}

{% macro empty_state(icon_name, title, message) -%}
<div class="card empty-state">
  <span class="icon-tile">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p>{{ message }}</p>
</div>
{%- endmacro %}

{% macro back_link(href, label) -%}
<a class="back-link" href="{{ href }}">{{ icon("chevron-left") }}{{ label }}</a>
{%- endmacro %}

{% macro add_link(href, label) -%}
<a class="button button-primary" href="{{ href }}">{{ icon("add") }}{{ label }}</a>
{%- endmacro %}

{% macro pager(page) -%}
{% if page.previous_url.is_some() || page.next_url.is_some() %}
<nav class="pager" aria-label="Страницы">
  <a class="button button-small"{% if let Some(url) = page.previous_url %} href="{{ url }}" rel="prev"{% endif %}>{{ icon("chevron-left") }}Назад</a>
  <span>Страница {{ page.number }}</span>
  <a class="button button-small"{% if let Some(url) = page.next_url %} href="{{ url }}" rel="next"{% endif %}>Дальше{{ icon("chevron-right") }}</a>
</nav>
{% endif %}
{%- endmacro %}

{# Submits `q` and keeps the page's other query parameters. #}
{% macro search_form(placeholder) -%}
<form class="search" role="search">
  {% for (name, value) in layout.url.list_other_parameters("q") %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <input type="search" name="q" value="{{ layout.url.get_parameter("q") }}" placeholder="{{ placeholder }}" aria-label="{{ placeholder }}" autocomplete="off">
  <button class="icon-button" aria-label="Найти">{{ icon("search") }}</button>
</form>
{%- endmacro %}

{# A link that sets one query parameter. An empty `value` removes the parameter. #}
{% macro filter_chip(parameter, value, label) -%}
<a class="chip" href="{{ layout.url.replace_parameter(parameter, value) }}"{% if layout.url.has_parameter_value(parameter, value) %} aria-current="true"{% endif %}>{{ label }}</a>
{%- endmacro %}

{% macro dialog_button(id, label, class="", icon="") -%}
<button type="button" class="button {{ class }}" data-open-dialog="{{ id }}" aria-haspopup="dialog">
  {%- if !icon.is_empty() %}{% call icon(icon) %}{% endcall %}{% endif %}{{ label -}}
</button>
{%- endmacro %}

{# Holds a form, so it must stand outside other forms. `dialog_button` opens it. #}
{% macro confirm_dialog(id, action_url, title, message, confirm_label, confirm_class="button-danger") -%}
<dialog id="{{ id }}" aria-labelledby="{{ id }}-title" closedby="any">
  <form class="stack" method="post" action="{{ action_url }}">
    <h2 id="{{ id }}-title">{{ title }}</h2>
    <p>{{ message }}</p>
    <div class="dialog-actions">
      <button class="button" formmethod="dialog" autofocus>Отмена</button>
      <button class="button {{ confirm_class }}">{{ confirm_label }}</button>
    </div>
  </form>
</dialog>
{%- endmacro %}

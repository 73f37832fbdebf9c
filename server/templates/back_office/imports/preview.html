{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% macro outcome_label(outcome) -%}
{% match outcome -%}
  {% when Outcome::Added %}Будет добавлено
  {%- when Outcome::Changed %}Будет изменено
  {%- when Outcome::Withdrawn %}Будет снято
  {%- when Outcome::Skipped %}Будет пропущено
  {%- when Outcome::Unchanged %}Без изменений
{%- endmatch %}
{%- endmacro %}

{% block title %}Проверка файла{% endblock %}
{% block back %}{{ ui::back_link(self::get_overview_url(*kind), "Импорт") }}{% endblock %}
{% block subtitle %}
  {{- form.get_value("file") }}{% if let Some(feed_name) = report.feed_name %} · Фид: {{ feed_name }}{% endif -%}
{% endblock %}

{% block actions %}
{% if let Some(upload_id) = upload_id %}
<form class="row" method="post" action="/back-office/imports/uploads/{{ upload_id }}/apply?kind={{ kind.as_str() }}">
  {% if let Some(feed_name) = report.feed_name %}<input type="hidden" name="feedName" value="{{ feed_name }}">{% endif %}
  <button class="button" formaction="/back-office/imports/uploads/{{ upload_id }}/cancel?kind={{ kind.as_str() }}">Отменить</button>
  <button class="button button-primary">{{ ui::icon("check") }}Применить</button>
</form>
{% endif %}
{% endblock %}

{% block content %}
{% if upload_id.is_none() %}
  {% call ui::notice("success") %}Применять нечего: этот файл ничего не изменит.{% endcall %}
{% else %}
  {% call ui::notice("info") %}
    Пока ничего не сохранено.
    {% if kind == ImportKind::Feed && report.get_count(Outcome::Added) > 0 %}
      Добавленные новостройки станут черновиками: для публикации нужны класс жилья, регион и координаты.
    {% endif %}
  {% endcall %}
{% endif %}
{% if report.get_count(Outcome::Withdrawn) > 0 %}
  {% call ui::notice("warning") %}Новостройки этого фида, у которых в файле нет квартир в продаже, исчезнут из каталога. Они вернутся, когда квартиры появятся снова.{% endcall %}
{% endif %}
{% if !report.ignored_columns.is_empty() %}
  {% call ui::notice("warning") %}Незнакомые столбцы не импортируются: «{{ report.ignored_columns|join("», «") }}».{% endcall %}
{% endif %}

<div class="stats">
  {% for outcome in [Outcome::Added, Outcome::Changed, Outcome::Withdrawn, Outcome::Skipped, Outcome::Unchanged] %}
    {% if kind == ImportKind::Feed || *outcome != Outcome::Withdrawn %}
      <div class="stat"><strong>{{ report.get_count(**outcome)|number }}</strong><span>{{ outcome_label(outcome) }}</span></div>
    {% endif %}
  {% endfor %}
</div>

{% for (outcome, section) in report.sections %}
<section class="card table-card">
  <header class="row">
    <h2>{{ outcome_label(outcome) }}</h2>
    {% if section.count > self::MAX_SHOWN_ENTRIES %}<span class="muted">Первые {{ self::MAX_SHOWN_ENTRIES }} из {{ section.count|number }}</span>{% endif %}
  </header>
  {% include "back_office/imports/entries.html" %}
</section>
{% endfor %}

{% if !report.skipped_flat_counts.is_empty() %}
<section class="card table-card">
  <h2>Неучтённые объявления</h2>
  <table>
    <thead>
      <tr><th>Причина</th><th class="numeric">Объявлений</th></tr>
    </thead>
    <tbody>
      {% for (reason, count) in report.skipped_flat_counts %}
      <tr><td>{{ self::describe_skip_reason(reason) }}</td><td class="numeric" data-label="Объявлений">{{ count|number }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}
{% endblock %}

{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% macro filter_option(parameter, value, label) -%}
<option value="{{ value }}"{% if layout.url.has_parameter_value(parameter, value) %} selected{% endif %}>{{ label }}</option>
{%- endmacro %}

{% block title %}Обращения{% endblock %}

{% block subtitle %}
  {%- if is_search %}Поиск по всем обращениям
  {%- else if layout.url.has_parameter_value("state", "") %}Сначала те, кто ждёт дольше
  {%- else %}Сначала новые{% endif -%}
{% endblock %}

{% block content %}
<div class="toolbar">
  {{ ui::search_form("Номер обращения или телефон") }}
  {% if is_search %}
    <a class="button" href="{{ layout.url.replace_parameter("q", "") }}">{{ ui::icon("close") }}Сбросить поиск</a>
  {% else %}
    <form class="inbox-filters">
      <input type="hidden" name="state" value="{{ layout.url.get_parameter("state") }}">
      <select name="type" aria-label="Тема" data-submit-on-change>
        {{ filter_option("type", "", "Все темы") }}
        {% for request_type in HelpRequestType::ALL %}
          {{ filter_option("type", &request_type.to_string(), request_type.get_label()) }}
        {% endfor %}
      </select>
      <select name="assignee" aria-label="Ответственный" data-submit-on-change>
        {{ filter_option("assignee", "", "Все специалисты") }}
        {{ filter_option("assignee", "unassigned", "Без ответственного") }}
        {% for (id, name) in assignees %}{{ filter_option("assignee", id, name) }}{% endfor %}
      </select>
    </form>
  {% endif %}
</div>

{% if !is_search %}
  <nav class="chips inbox-states" aria-label="Статус">
    {{ ui::filter_chip("state", "", "Ждут ответа") }}
    {{ ui::filter_chip("state", "all", "Все") }}
    {% for state in HelpRequestState::ALL %}
      {{ ui::filter_chip("state", &state.to_string(), labels::get_state_label(state)) }}
    {% endfor %}
  </nav>
{% endif %}

{% if !page.rows.is_empty() %}
  <div class="card table-card">
    <table>
      <thead>
        <tr><th>Обращение</th><th>Заявитель</th><th>Статус</th><th>Ответ</th></tr>
      </thead>
      <tbody>
        {% for row in page.rows %}
          <tr>
            <td>
              <a class="row-link" href="/back-office/requests/{{ row.number }}">№&nbsp;{{ row.number }} · {{ row.request_type.get_label() }}</a>
              <span class="excerpt secondary">{{ row.last_message }}</span>
            </td>
            <td data-label="Заявитель">
              {% if row.is_erased %}
                <span class="muted">Данные удалены</span>
              {% else %}
                <div>{{ row.name }}<span class="secondary nowrap">{{ row.phone|phone }}</span></div>
              {% endif %}
            </td>
            <td data-label="Статус">
              <div>
                {{ ui::badge(labels::get_state_label(row.state), labels::get_state_intent(row.state)) }}
                <span class="secondary">{{ row.assignee_name.as_deref().unwrap_or("Без ответственного") }}</span>
              </div>
            </td>
            <td data-label="Ответ" class="nowrap">
              {% if let Some(awaiting_since) = row.awaiting_since %}
                <div><strong>Ждёт {{ labels::format_waiting_time(Utc::now() - awaiting_since) }}</strong><span class="secondary">{{ awaiting_since|date_time }}</span></div>
              {% else %}
                <div><span class="muted">Не требуется</span><span class="secondary">{{ row.updated_at|date_time }}</span></div>
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% else if is_search_invalid %}
  {{ ui::empty_state("search", "Это не похоже на номер", "Введите номер обращения, например 1042, или телефон целиком.") }}
{% else if is_search %}
  {{ ui::empty_state("search", "Ничего не найдено", "Проверьте номер обращения. Телефон нужно ввести целиком.") }}
{% else if is_default_filter && page.number == 1 %}
  {{ ui::empty_state("success", "Никто не ждёт ответа", "Новые обращения и сообщения из приложения появятся здесь.") }}
{% else %}
  {{ ui::empty_state("chat", "Таких обращений нет", "Выберите другой статус, тему или специалиста.") }}
{% endif %}
{{ ui::pager(page) }}
{% endblock %}

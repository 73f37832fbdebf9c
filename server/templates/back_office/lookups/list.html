{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Статусы документов{% endblock %}
{% block subtitle %}Участники проверяют их в приложении по номеру.{% endblock %}
{% block actions %}
  {{ ui::add_link("/back-office/lookups/agreement/new", "Договор") }}
  {{ ui::add_link("/back-office/lookups/certificate/new", "Свидетельство") }}
{% endblock %}

{% block content %}
<div class="toolbar">
  {{ ui::search_form("Номер или его начало") }}
  <div class="chips">
    {{ ui::filter_chip("kind", "", "Все") }}
    {{ ui::filter_chip("kind", "agreement", "Договоры ЦЖЗ") }}
    {{ ui::filter_chip("kind", "certificate", "Свидетельства") }}
  </div>
</div>
{% if !page.rows.is_empty() %}
  <div class="card table-card">
    <table>
      <thead>
        <tr><th>Номер</th><th>Статус</th><th>Примечание</th><th>Обновлено</th></tr>
      </thead>
      <tbody>
        {% for lookup in page.rows %}
          <tr>
            <td class="nowrap">
              <a class="row-link" href="{{ lookup.get_url("edit") }}">{{ lookup.format_number() }}</a>
              <span class="secondary">{% if lookup.kind == LookupKind::Agreement %}Договор ЦЖЗ{% else %}Выдача свидетельства{% endif %}</span>
            </td>
            <td data-label="Статус">{{ ui::badge(lookup.state.get_label(*lookup.kind), lookup.get_intent()) }}</td>
            <td>{% if let Some(note) = lookup.note %}<span class="muted excerpt">{{ note }}</span>{% endif %}</td>
            <td class="nowrap" data-label="Обновлено">{{ lookup.updated_at|date }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% else if layout.url.has_parameters() %}
  {{ ui::empty_state("search", "Ничего не найдено", "Введите номер с первого знака. Пробелы и дефисы не важны.") }}
{% else %}
  {{ ui::empty_state("document", "Статусов пока нет", "Добавьте запись вручную или загрузите таблицу в разделе «Импорт».") }}
{% endif %}
{{ ui::pager(page) }}
{% endblock %}

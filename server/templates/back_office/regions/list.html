{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Регионы{% endblock %}
{% block subtitle %}По регионам участники фильтруют каталог.{% endblock %}
{% block actions %}{{ ui::add_link("/back-office/regions/new", "Добавить регион") }}{% endblock %}

{% block content %}
<div class="toolbar">{{ ui::search_form("Название региона") }}</div>
{% if rows.is_empty() %}
  {{ ui::empty_state("search", "Ничего не найдено", "Проверьте название или добавьте новый регион.") }}
{% else %}
  <div class="card table-card">
    <table>
      <thead>
        <tr><th>Регион</th><th>Центр карты</th><th class="numeric">Новостройки</th></tr>
      </thead>
      <tbody>
        {% for region in rows %}
          <tr>
            <td><a class="row-link" href="/back-office/regions/{{ region.code }}/edit">{{ region.name }}</a></td>
            <td class="muted" data-label="Центр карты">{{ region.center_lat }}, {{ region.center_lon }}</td>
            <td class="numeric" data-label="Новостройки">{% if region.property_count > 0 %}<strong>{{ region.property_count|number }}</strong>{% else %}<span class="muted">нет</span>{% endif %}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endif %}
{% endblock %}

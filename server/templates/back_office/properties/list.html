{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/editor.html" as editor %}
{% import "back_office/properties/macros.html" as properties %}

{% block title %}Новостройки{% endblock %}
{% block subtitle %}В каталоге приложения видны только опубликованные.{% endblock %}
{% block actions %}{{ ui::add_link("/back-office/properties/new", "Добавить новостройку") }}{% endblock %}

{% block content %}
{% if incomplete_count > 0 && !layout.url.has_parameter_value("status", "incomplete") %}
  {% call ui::notice("warning") %}
    {{ incomplete_count|plural("новостройка ждёт", "новостройки ждут", "новостроек ждут") }} заполнения:
    для публикации нужны регион, класс жилья и координаты.
    <a href="/back-office/properties?status=incomplete">Показать</a>
  {% endcall %}
{% endif %}
<div class="toolbar">
  {{ ui::search_form("Название, застройщик или адрес") }}
  <div class="chips">
    {{ ui::filter_chip("status", "", "Все") }}
    {{ ui::filter_chip("status", "published", "Опубликованные") }}
    {{ ui::filter_chip("status", "incomplete", "Ждут заполнения") }}
    {{ ui::filter_chip("status", "draft", "Черновики") }}
    {{ ui::filter_chip("status", "withdrawn", "Снятые") }}
  </div>
</div>
{% if !page.rows.is_empty() %}
  <div class="card table-card">
    <table>
      <thead>
        <tr><th>Новостройка</th><th>Регион</th><th>Класс</th><th class="numeric">Цена от</th><th>Статус</th></tr>
      </thead>
      <tbody>
        {% for property in page.rows %}
          <tr>
            <td>
              <div class="media">
                {{ editor::thumbnail(property.cover_id) }}
                <div>
                  <a class="row-link" href="/back-office/properties/{{ property.id }}/edit">{{ property.name }}</a>
                  <span class="secondary excerpt">{{ property.developer_name }}</span>
                </div>
              </div>
            </td>
            <td data-label="Регион">{% if let Some(region_name) = property.region_name %}{{ region_name }}{% else %}<span class="muted">не указан</span>{% endif %}</td>
            <td data-label="Класс">{% if let Some(category) = property.price_category %}{{ category.get_label() }}{% else %}<span class="muted">не указан</span>{% endif %}</td>
            <td class="numeric" data-label="Цена от">{{ property.price_from|rubles }}</td>
            <td data-label="Статус">{{ properties::status_badge(property.status, property.is_complete) }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% else if layout.url.has_parameters() %}
  {{ ui::empty_state("search", "Ничего не найдено", "Измените запрос или выберите другой статус.") }}
{% else %}
  {{ ui::empty_state("building", "Новостроек пока нет", "Добавьте новостройку вручную или загрузите фид застройщика в разделе «Импорт».") }}
{% endif %}
{{ ui::pager(page) }}
{% endblock %}

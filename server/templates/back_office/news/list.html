{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}Новости{% endblock %}
{% block subtitle %}Статьи для вкладки «Новости» в приложении.{% endblock %}
{% block actions %}{{ ui::add_link("/back-office/news/new", "Написать новость") }}{% endblock %}

{% block content %}
<div class="toolbar">{{ ui::search_form("Заголовок") }}</div>
{% if !page.rows.is_empty() %}
  <div class="card table-card">
    <table>
      <thead>
        <tr><th>Новость</th><th>Публикация</th><th>Статус</th></tr>
      </thead>
      <tbody>
        {% for item in page.rows %}
          <tr>
            <td>
              <div class="media">
                {{ editor::thumbnail(item.photo_id) }}
                <div>
                  <a class="row-link" href="/back-office/news/{{ item.id }}/edit">{{ item.title }}</a>
                  <span class="secondary excerpt">{{ item.summary }}</span>
                </div>
              </div>
            </td>
            <td class="nowrap" data-label="Публикация">{% if !item.is_draft %}{{ item.published_at|date_time }}{% endif %}</td>
            <td data-label="Статус">
              {% if item.is_draft %}{{ ui::badge("Черновик") }}
              {% else if item.published_at > now %}{{ ui::badge("Запланирована", "info") }}
              {% else %}{{ ui::badge("Опубликована", "success") }}{% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% else if layout.url.has_parameters() %}
  {{ ui::empty_state("search", "Ничего не найдено", "Попробуйте другое слово из заголовка.") }}
{% else %}
  {{ ui::empty_state("news", "Новостей пока нет", "Напишите первую: её можно опубликовать сразу или в назначенное время.") }}
{% endif %}
{{ ui::pager(page) }}
{% endblock %}

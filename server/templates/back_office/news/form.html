{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}{% if let Some(item) = stored %}{{ item.title }}{% else %}Новая публикация{% endif %}{% endblock %}
{% block back %}{{ ui::back_link("/back-office/news", "Новости") }}{% endblock %}

{% block content %}
{% call editor::record_form(form) %}
  <div class="columns">
    <section class="card stack">
      {{ fields::text(form, "title", "Заголовок") }}
      {{ fields::textarea(form, "summary", "Анонс", rows=3, hint="Одно-два предложения для списка новостей") }}
      {{ editor::markdown_field(form, "body", "Текст") }}
    </section>
    <div class="stack">
      <section class="card stack publication">
        <h2>Публикация</h2>
        {{ fields::choice(form, "publication.mode", "Когда показать в приложении", [("draft", "Черновик"), ("now", "Сейчас"), ("dated", "По дате")]) }}
        <div class="field-pair publication-time">
          {{ fields::text(form, "publication.date", "Дата", placeholder="ДД.ММ.ГГГГ") }}
          {{ fields::text(form, "publication.time", "Время по Москве", placeholder="ЧЧ:ММ") }}
        </div>
      </section>
      <section class="card stack">
        <h2>Изображение</h2>
        {{ editor::photos_field(form, "Выбрать изображение", 1) }}
      </section>
    </div>
  </div>
  {{ editor::action_bar(stored.is_some()) }}
{% endcall %}
{% if let Some(item) = stored %}
  {{ ui::confirm_dialog("delete", "/back-office/news/{}/delete"|format(item.id), "Удалить новость?", "Восстановить её не получится. Чтобы только скрыть новость, сохраните её как черновик.", "Удалить") }}
{% endif %}
{% endblock %}

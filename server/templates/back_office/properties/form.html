{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}
{% import "back_office/properties/macros.html" as properties %}

{% block title %}{% if let Some(property) = stored %}{{ property.input.name }}{% else %}Новый жилой комплекс{% endif %}{% endblock %}
{% block back %}{{ ui::back_link("/back-office/properties", "Новостройки") }}{% endblock %}
{% block status %}
  {% if let Some(property) = stored %}{{ properties::status_badge(property.input.status, property.list_missing_fields().is_empty()) }}{% endif %}
{% endblock %}

{% block content %}
{% let status = self.get_status() %}
{% call editor::record_form(form) %}
  {% if let Some(property) = stored %}
    {% let missing_fields = property.list_missing_fields() %}
    {% if property.is_sold_out %}
      {% call ui::notice("info") %}В фиде застройщика не осталось квартир, поэтому новостройка снята. Она вернётся сама, когда квартиры появятся снова.{% endcall %}
    {% else if !missing_fields.is_empty() && !form.has_errors() %}
      {% call ui::notice("warning") %}Чтобы опубликовать новостройку, укажите: <strong>{{ missing_fields|join(", ") }}</strong>.{% endcall %}
    {% endif %}
  {% endif %}
  <div class="columns">
    <div class="stack">
      <section class="card stack">
        <h2>Основное</h2>
        <div class="field-grid">
          {{ fields::text(form, "name", "Название") }}
          {{ fields::text(form, "developerName", "Застройщик") }}
        </div>
        <div class="field-grid">
          {{ fields::choice(form, "priceCategory", "Класс жилья", self.list_categories()) }}
          <div class="field-pair">
            {{ fields::select(form, "completion.quarter", "Квартал сдачи", [("Q1", "I квартал"), ("Q2", "II квартал"), ("Q3", "III квартал"), ("Q4", "IV квартал")], placeholder="Не указан") }}
            {{ fields::text(form, "completion.year", "Год сдачи", inputmode="numeric") }}
          </div>
        </div>
        {{ fields::textarea(form, "developerNote", "Описание от застройщика", rows=4) }}
      </section>
      <section class="card stack">
        <h2>Расположение</h2>
        {{ fields::text(form, "address", "Адрес") }}
        <div class="field-grid">
          {{ fields::select(form, "regionCode", "Регион", regions, placeholder="Не выбран") }}
          {{ fields::text(form, "coordinates", "Координаты", hint="Скопируйте широту и долготу из карт") }}
        </div>
      </section>
      {% include "back_office/properties/flats.html" %}
    </div>
    <div class="stack">
      <section class="card stack">
        {{ editor::section_heading("Фотографии", "Первая становится обложкой в каталоге.") }}
        {{ editor::photos_field(form, "Добавить фото", crate::catalog::MAX_PHOTO_COUNT) }}
      </section>
      <section class="card stack">
        <h2>Выгода от ассоциации</h2>
        <div class="field-pair">
          {{ fields::text(form, "discountPct", "Скидка", unit="%", inputmode="decimal", placeholder="0") }}
          {{ fields::text(form, "cashbackRub", "Кешбэк", unit="₽", inputmode="decimal", placeholder="0") }}
        </div>
      </section>
      {% if let Some(property) = stored %}{% include "back_office/properties/feed.html" %}{% endif %}
    </div>
  </div>
  {#- Enter presses the first button, so that one never publishes. #}
  <div class="action-bar">
    {% if status == PropertyStatus::Published %}
      <button class="button button-primary">Сохранить</button>
      {{ ui::dialog_button("withdraw", "Снять с публикации", class="button-danger") }}
    {% else %}
      <button class="button button-tonal">Сохранить</button>
      <button class="button button-primary" name="action" value="publish">Опубликовать</button>
      {% if stored.is_some() && status == PropertyStatus::Draft %}{{ ui::dialog_button("withdraw", "Снять", class="button-danger") }}{% endif %}
    {% endif %}
  </div>
{% endcall %}
{% if let Some(property) = stored %}
  {{ ui::confirm_dialog("withdraw", "/back-office/properties/{}/withdraw"|format(property.input.id), "Снять новостройку?", "Её не будет в каталоге, пока вы не опубликуете её сами. Обращения по ней сохранятся.", "Снять") }}
  {% for field in property.edited_feed_fields %}
    {{ ui::confirm_dialog("reset-{}"|format(field.names[0]), "/back-office/properties/{}/edited-fields/{}/reset"|format(property.input.id, field.names[0]), "Снова обновлять из фида?", "При следующем импорте поле «{}» получит значение из фида вместо вашей правки."|format(field.label), "Обновлять", confirm_class="button-primary") }}
  {% endfor %}
{% endif %}
{% endblock %}

{% extends "back_office/layout.html" %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}Ассоциация{% endblock %}
{% block subtitle %}Сведения, которые участники видят в приложении. Вместо пустых полей оно показывает значения по умолчанию.{% endblock %}

{% block content %}
{% call editor::record_form(form, class="narrow") %}
  <section class="card stack">
    <h2>Контакты</h2>
    {{ fields::text(form, "name", "Название") }}
    <div class="field-grid">
      {{ fields::text(form, "hotlinePhone", "Горячая линия", inputmode="tel", hint="11 цифр. Этот номер набирает кнопка звонка") }}
      {{ fields::text(form, "contactEmail", "Электронная почта", inputmode="email") }}
    </div>
  </section>
  <section class="card stack">
    {{ editor::section_heading("Обработка персональных данных", "С этим текстом участник соглашается, отправляя обращение.") }}
    {{ editor::markdown_field(form, "privacyText", "Текст") }}
  </section>
  {{ editor::action_bar(false) }}
{% endcall %}
{% endblock %}

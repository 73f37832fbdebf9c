{% extends "back_office/standalone.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}

{% block title %}Вход{% endblock %}

{% block content %}
<div data-insecure-context hidden>
  {% call ui::notice("warning") %}Войти можно только по защищённому соединению. Откройте адрес, который начинается с https://.{% endcall %}
</div>
<form class="stack" method="post">
  {% call fields::field(form, "login", "Логин") %}
    <input {{ fields::control_attributes(form, "login") }} value="{{ form.get_value("login") }}" autocomplete="username" autocapitalize="none" spellcheck="false" required autofocus>
  {% endcall %}
  {% call fields::field(form, "password", "Пароль") %}
    <input {{ fields::control_attributes(form, "password") }} type="password" autocomplete="current-password" required>
  {% endcall %}
  <button class="button button-primary">Войти</button>
</form>
<p class="muted">Доступ выдаёт администратор. Он же поможет, если вы забыли пароль.</p>
{% endblock %}

{% extends "back_office/standalone.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<p>{{ message }}</p>
{% if status == StatusCode::UNAUTHORIZED %}
  <a class="button button-primary" href="/back-office/sign-in" target="_blank">Войти в новой вкладке</a>
  <button class="button" data-reload>Отправить форму ещё раз</button>
{% else if status.is_server_error() %}
  <button class="button button-primary" data-reload>Повторить</button>
  <a class="button" href="/back-office">Открыть кабинет</a>
{% else %}
  <a class="button button-primary" href="/back-office">Открыть кабинет</a>
{% endif %}
{% endblock %}

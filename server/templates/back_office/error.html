{% extends "back_office/standalone.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<p>{{ message }}</p>
{% if is_session_expired %}
  <a class="button button-primary" href="/back-office/sign-in" target="_blank">Войти в новой вкладке</a>
{% else %}
  <a class="button button-primary" href="/back-office">Открыть кабинет</a>
{% endif %}
{% endblock %}

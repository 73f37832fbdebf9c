{% import "back_office/macros/ui.html" as ui %}

{% for next_state in request.state.get_next_states(Author::Specialist) %}
  {% let label = labels::get_transition_label(next_state) %}
  {% if next_state.is_ended() %}
    {{ ui::dialog_button("complete", label, class="button-tonal", icon="check") }}
    <dialog id="complete" aria-labelledby="complete-title" closedby="any">
      <form class="stack" method="post" action="{{ path }}/state">
        <input type="hidden" name="expectedState" value="{{ request.state }}">
        <h2 id="complete-title">Завершить обращение?</h2>
        <p>После этого в нём нельзя будет писать ни вам, ни заявителю. Сначала отправьте ответ, если он нужен.</p>
        <div class="dialog-actions">
          <button class="button" formmethod="dialog" autofocus>Отмена</button>
          <button class="button button-primary" name="nextState" value="{{ next_state }}">Да, завершить</button>
        </div>
      </form>
    </dialog>
  {% else %}
    <form method="post" action="{{ path }}/state">
      <input type="hidden" name="expectedState" value="{{ request.state }}">
      <button class="button button-tonal" name="nextState" value="{{ next_state }}">{{ label }}</button>
    </form>
  {% endif %}
{% endfor %}
